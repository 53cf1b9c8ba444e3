import {Chip, ScrollRow} from '../../Common/Chip';

/** Like SegmentedControl, for `options` that are too many or too long to fit: the row scrolls. */
export function ChipSelector({options, value, onChange}) {
  return (
    <ScrollRow role="radiogroup">
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollRow>
  );
}
