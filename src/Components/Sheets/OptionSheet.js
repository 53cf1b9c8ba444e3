import {SectionedCard} from '../Common/Card';
import {RadioRow} from '../Forms/RadioCard';
import {BottomSheet} from './BottomSheet';

/** A sheet that picks one of `options`, each `{value, label, description?}`, and then closes. */
export function OptionSheet({title, options, value, onChange, onClose}) {
  function handleSelect(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <SectionedCard role="radiogroup">
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </SectionedCard>
    </BottomSheet>
  );
}
