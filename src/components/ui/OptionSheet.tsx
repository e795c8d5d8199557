import BottomSheet from './BottomSheet';
import RadioRow from './RadioRow';
import type {Option} from './types';

type Props<Value> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single-choice picker that closes itself when an option is chosen. */
const OptionSheet = <const Value,>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) => (
  <BottomSheet {...sheetProps} padded={false}>
    {options.map(option => (
      <RadioRow
        key={String(option.value)}
        title={option.label}
        description={option.description}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    ))}
  </BottomSheet>
);

export default OptionSheet;
