import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {tabListProps} from '../components/ui/tabListProps';
import {useAppTheme} from '../context/ThemeContext';
import {
  useUnreadClubCount,
  useUnreadConversationCount,
} from '../hooks/useUnreadCounts';
import {layout} from '../theme/metrics';
import type {TabParams} from './routes';
import TabBarItem, {type TabBarItemContent} from './TabBarItem';

const useTabContents = (): Record<keyof TabParams, TabBarItemContent> => {
  const {t} = useTranslation();
  const clubCount = useUnreadClubCount();
  const conversationCount = useUnreadConversationCount();

  return {
    FeedTab: {icon: 'house', label: t('common.tabs.feed')},
    LibraryTab: {icon: 'library-big', label: t('common.tabs.library')},
    ClubsTab: {
      icon: 'users-round',
      label: t('common.tabs.clubs'),
      unreadCount: clubCount,
    },
    MessagesTab: {
      icon: 'message-circle',
      label: t('common.tabs.messages'),
      unreadCount: conversationCount,
    },
    OwnProfileTab: {icon: 'circle-user-round', label: t('common.tabs.profile')},
  };
};

const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {colors} = useAppTheme();
  const contents = useTabContents();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  const handlePress = ({key, name}: {key: string; name: string}) => {
    // On this event the active tab's stack pops, or its list scrolls to the top.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View {...tabListProps} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            {...contents[route.name as keyof TabParams]}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, alignItems: 'center'},
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    height: layout.tabBarHeight,
  },
});

export default TabBar;
