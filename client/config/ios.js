module.exports = { settings: { bundleIdentifier: 'app.alarmdo.reminder' }, plugins: [] };
