import ListRow, {type ListRowProps} from './ListRow';
import SelectionIndicator from './SelectionIndicator';

type Props = Pick<
  ListRowProps,
  'title' | 'titleVariant' | 'description' | 'icon' | 'leading' | 'disabled'
> & {
  selected: boolean;
  onPress: () => void;
};

const RadioRow = ({selected, ...rowProps}: Props) => (
  <ListRow
    {...rowProps}
    role="radio"
    aria-checked={selected}
    trailing={<SelectionIndicator shape="radio" selected={selected} />}
  />
);

export default RadioRow;
