import {detailScreens} from './detailScreens';
import {listScreens} from './listScreens';
import {modalScreens} from './modalScreens';
import {defineScreen, Stack} from './Stack';
import TabNavigator from './TabNavigator';
import {useStackOptions} from './useStackOptions';

const tabsScreen = defineScreen('Tabs', () => TabNavigator);

const MainNavigator = () => {
  const cardOptions = useStackOptions();
  const modalOptions = useStackOptions('modal');

  return (
    <Stack.Navigator screenOptions={cardOptions}>
      {tabsScreen}
      {listScreens}
      {detailScreens}
      <Stack.Group screenOptions={modalOptions}>{modalScreens}</Stack.Group>
    </Stack.Navigator>
  );
};

export default MainNavigator;
