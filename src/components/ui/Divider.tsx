import {Divider as PaperDivider} from 'react-native-paper';

const Divider = () => <PaperDivider bold />;

export default Divider;
