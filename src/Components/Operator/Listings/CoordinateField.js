import {parseCoordinatePair} from '../../../Services/coordinates';
import {TextField} from '../../Forms/TextField';

/** A latitude or longitude, kept as typed. A whole `lat, lng` pair goes to `onPair` instead. */
export function CoordinateField({value, onChange, onBlur, onPair, ...props}) {
  function handleChange(text) {
    // A pair that is typed key by key is incomplete until the field loses focus.
    const isPasted = Math.abs(text.length - value.length) > 1;
    const pair = isPasted && parseCoordinatePair(text);
    if (pair) {
      onPair(pair);
    } else {
      onChange(text);
    }
  }

  function handleBlur() {
    const pair = parseCoordinatePair(value);
    if (pair) {
      onPair(pair);
    }
    onBlur();
  }

  return (
    <TextField
      // The decimal keypad has no minus sign.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={100}
      value={value}
      onChange={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
