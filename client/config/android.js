module.exports = { settings: { package: 'app.alarmdo.reminder' }, plugins: [] };
