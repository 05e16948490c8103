import createIconSet from '@expo/vector-icons/createIconSet';
import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import GLYPHS from '../constants/glyphs';

const MaterialCommunityIcons = createIconSet(GLYPHS, 'material-community', font);

/** Always decoration: the control that holds it has the name. Its box keeps layout still while the font loads. */
export default function Icon({ name, color, size = 24 }) {
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box}>
      <MaterialCommunityIcons name={name} color={color} size={size} />
    </View>
  );
}

Icon.propTypes = {
  name: PropTypes.oneOf(Object.keys(GLYPHS)).isRequired,
  color: PropTypes.string.isRequired,
  size: PropTypes.number,
};
