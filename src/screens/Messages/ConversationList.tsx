import {useState, type ReactNode} from 'react';

import PaginatedList, {
  type PaginatedQuery,
} from '../../components/ui/PaginatedList';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {Conversation} from '../../services/api/generated/types.gen';
import ConversationMenu from './ConversationMenu';
import ConversationRow from './ConversationRow';

type Props = {
  query: PaginatedQuery<Conversation>;
  header: ReactNode;
  empty: ReactNode;
};

const ConversationList = (listProps: Props) => {
  const [selected, setSelected] = useState<Conversation | null>(null);
  const menu = useDisclosure();

  const openMenu = (conversation: Conversation) => {
    setSelected(conversation);
    menu.open();
  };

  return (
    <>
      <PaginatedList
        {...listProps}
        renderItem={({item}) => (
          <ConversationRow
            conversation={item}
            onLongPress={() => openMenu(item)}
          />
        )}
      />
      {selected && (
        <ConversationMenu
          key={selected.id}
          conversation={selected}
          visible={menu.isOpen}
          onClose={menu.close}
        />
      )}
    </>
  );
};

export default ConversationList;
