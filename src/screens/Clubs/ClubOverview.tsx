import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import OverlayHeader from '../../components/ui/OverlayHeader';
import Screen from '../../components/ui/Screen';
import Tabs, {type Tab} from '../../components/ui/Tabs';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRefreshClub} from '../../hooks/useClubs';
import {useCollapseAtOffset} from '../../hooks/useCollapseOnScroll';
import {useChannelStatus} from '../../hooks/useUnreadCounts';
import type {Club} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';
import {isClubMember} from '../../utils/clubMembership';
import ClubEventsTab from './ClubEventsTab';
import ClubHeader from './ClubHeader';
import ClubMembersTab from './ClubMembersTab';
import ClubMenu from './ClubMenu';
import ClubPostsTab from './ClubPostsTab';
import {CLUB_TABS, type ClubTab, type ClubTabProps} from './clubTabs';
import LockedChatTab from './LockedChatTab';
import {useTabScrollOffset} from './useTabScrollOffset';

const COLLAPSE_OFFSET = 48;

const TAB_COMPONENTS = {
  chat: LockedChatTab,
  events: ClubEventsTab,
  posts: ClubPostsTab,
  members: ClubMembersTab,
};

type Props = {club: Club; initialTab?: ClubTab};

const ClubOverview = ({club, initialTab}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const refreshClub = useRefreshClub(club.id);
  const {isCollapsed, onScroll} = useCollapseAtOffset(COLLAPSE_OFFSET);
  const scrollOffset = useTabScrollOffset();
  const [selectedTab, setSelectedTab] = useState(
    CLUB_TABS.find(value => value === initialTab) ?? 'events',
  );
  const unreadCount = useChannelStatus(getClubChannel(club))?.unreadCount;
  const isMember = isClubMember(club);
  const tab = selectedTab === 'chat' && isMember ? 'events' : selectedTab;
  const TabContent = TAB_COMPONENTS[tab];

  const handleScroll: ClubTabProps['onScroll'] = event => {
    scrollOffset.onScroll(event);
    onScroll(event);
  };

  const handleTabChange = (value: ClubTab) => {
    if (value === 'chat' && isMember) {
      // The chat has no tab strip, so it is a stack entry that "back" leaves.
      navigation.navigate(
        'ClubDetail',
        {clubId: club.id, tab: 'chat'},
        {pop: true},
      );
    } else {
      setSelectedTab(value);
    }
  };

  const tabs = CLUB_TABS.map((value): Tab<ClubTab> => ({
    value,
    label: t(`clubs.detail.tabs.${value}`),
    icon: value === 'chat' && !isMember ? 'lock' : undefined,
    badgeCount: value === 'chat' ? unreadCount : undefined,
  }));

  return (
    <Screen
      overlayHeader={
        <OverlayHeader isOverImage title={club.name} isCollapsed={isCollapsed}>
          <ClubMenu club={club} variant={isCollapsed ? 'plain' : 'overlay'} />
        </OverlayHeader>
      }>
      <TabContent
        club={club}
        getScrollOffset={scrollOffset.getOffset}
        onScroll={handleScroll}
        onRefresh={refreshClub}
        header={
          <View onLayout={scrollOffset.onHeaderLayout}>
            <ClubHeader club={club} />
            <Tabs tabs={tabs} value={tab} onChange={handleTabChange} />
          </View>
        }
      />
    </Screen>
  );
};

export default ClubOverview;
