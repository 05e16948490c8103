import PropTypes from 'prop-types';

export const todoShape = PropTypes.shape({
  id: PropTypes.string,
  title: PropTypes.string,
  dueAt: PropTypes.string,
  repeatKind: PropTypes.string,
  weekdays: PropTypes.arrayOf(PropTypes.number),
  soundId: PropTypes.string,
});

export const alignedShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  record: todoShape.isRequired,
  fireMs: PropTypes.number.isRequired,
  ringFor: PropTypes.string.isRequired,
});

export const ringShape = PropTypes.shape({
  todoId: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  occurrenceAt: PropTypes.string.isRequired,
  fireMs: PropTypes.number.isRequired,
});

export const phaseShape = PropTypes.oneOf(['listed', 'staying', 'leaving']);

export const styleShape = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);
