import type {IconName} from '../../components/ui/icons';
import ListRow from '../../components/ui/ListRow';
import OptionSheet from '../../components/ui/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';

type Props<Value extends string> = {
  icon: IconName;
  title: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A row that shows a setting and opens a sheet of its values. */
const OptionRow = <Value extends string>({
  icon,
  title,
  values,
  value,
  getLabel,
  onChange,
}: Props<Value>) => {
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        showChevron
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={sheet.open}
      />
      <OptionSheet
        visible={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={values.map(option => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default OptionRow;
