import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { alignedShape } from '../constants/shapes';
import { useStyles } from '../contexts/ThemeContext';
import cards from '../styles/cards';
import Button from './Button';
import TodoCard from './TodoCard';

function UpcomingRow({ todo, time, snoozed, onOpen, onTick }) {
  const styles = useStyles(cards);
  return (
    <View style={styles.slot} testID="upcoming-row">
      <TodoCard todo={todo} time={time} snoozed={snoozed} onOpen={onOpen}>
        <Button
          kind="plain"
          icon="check"
          iconOnly
          label="Mark done"
          hint={todo.title}
          style={[styles.control, styles.tick]}
          onPress={() => onTick(todo)}
        />
      </TodoCard>
    </View>
  );
}

UpcomingRow.propTypes = {
  todo: alignedShape.isRequired,
  time: PropTypes.string.isRequired,
  snoozed: PropTypes.bool.isRequired,
  onOpen: PropTypes.func.isRequired,
  onTick: PropTypes.func.isRequired,
};

export default memo(UpcomingRow);
