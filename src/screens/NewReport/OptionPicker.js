import { Picker } from '@react-native-picker/picker';

// The native picker shows its first item for an unmatched value, so the unset
// state needs an item of its own.
const UNSET_VALUE = 'unset';
export const UNSET_LABEL = 'Choose';

/** The native picker over optionLabels. value is null while nothing is chosen. */
export default function OptionPicker({
  label,
  optionLabels,
  value,
  onChange,
  ...pickerProps
}) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      mode="dialog"
      selectedValue={value ?? UNSET_VALUE}
      onValueChange={newValue =>
        onChange(newValue === UNSET_VALUE ? null : newValue)
      }
      {...pickerProps}
    >
      <Picker.Item value={UNSET_VALUE} label={UNSET_LABEL} />
      {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
        <Picker.Item
          key={optionValue}
          value={optionValue}
          label={optionLabel}
        />
      ))}
    </Picker>
  );
}
