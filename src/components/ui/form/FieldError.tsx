import {View} from 'react-native';

import {useAnnouncement} from '../../../hooks/useAnnouncement';
import IconLabel from '../IconLabel';

type Props = {message: string};

/** An inline error that is announced when it appears or changes. */
const FieldError = ({message}: Props) => {
  useAnnouncement(message);

  return (
    <View accessible role="alert">
      <IconLabel icon="circle-alert" color="error" label={message} />
    </View>
  );
};

export default FieldError;
