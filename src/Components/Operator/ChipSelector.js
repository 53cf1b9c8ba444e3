import {Chip} from '../Common/Chip';
import {Row} from '../Common/Layout';

/** Like SegmentedControl, for `options` that are too many or too long to fit: the chips wrap. */
export function ChipSelector({options, value, onChange}) {
  return (
    <Row isWrapping gap="sm" role="radiogroup">
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
