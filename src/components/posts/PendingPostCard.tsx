import {useServices} from '../../context/ServicesContext';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {PostOutboxItem} from '../../services/outbox/outboxItem';
import BookCard from '../books/BookCard';
import OutboxItemStatus from '../offline/OutboxItemStatus';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import AuthorLink from './AuthorLink';
import PostBody from './PostBody';

type Props = {item: PostOutboxItem};

/** The status comes first, because a photo would push it off the screen. */
const PendingPostCard = ({item}: Props) => {
  const services = useServices();
  const author = useCurrentUser();
  const photos = item.photos.map(photo => {
    const url = services.photos.getPhotoUri(photo);
    return {...photo, url, feedUrl: url};
  });

  return (
    <Card role="article" gap="sm">
      <OutboxItemStatus item={item} />
      <Divider />
      <Row>
        <AuthorLink content={{author, createdAt: item.createdAt}} />
      </Row>
      <PostBody post={{...item.fields, id: item.id, photos}} />
      {item.book && (
        <BookCard
          book={item.book}
          rating={item.fields.rating}
          trailing={null}
        />
      )}
    </Card>
  );
};

export default PendingPostCard;
