import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import AppTextInput from '../../../components/ui/AppTextInput';
import Banner from '../../../components/ui/Banner';
import ChoiceChips from '../../../components/ui/ChoiceChips';
import Column from '../../../components/ui/Column';
import FieldError from '../../../components/ui/form/FieldError';
import Row from '../../../components/ui/Row';
import Avatar from '../../../components/users/Avatar';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import type {MentionInput} from '../../../hooks/useMentionInput';
import {spacing} from '../../../theme/metrics';
import AudiencePicker from './AudiencePicker';
import ComposerBook from './ComposerBook';
import ComposerPhotos from './ComposerPhotos';
import type {DraftProps} from './types';

// Below this width the avatar would wrap the chips and push the text under the keyboard.
const MIN_WIDTH_FOR_AVATAR = 360;

type Props = DraftProps & {
  isAudienceFixed: boolean;
  hasBookError: boolean;
  onPickBook: () => void;
  onSelectionChange: MentionInput['onSelectionChange'];
};

const ComposerFields = ({
  draft,
  onChange,
  isAudienceFixed,
  hasBookError,
  onPickBook,
  onSelectionChange,
}: Props) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {width, fontScale} = useWindowDimensions();
  const isAvatarVisible = width / fontScale >= MIN_WIDTH_FOR_AVATAR;

  return (
    <Column gap="md" style={styles.fields}>
      <Row wrap justify="space-between" style={styles.options}>
        <Row gap="sm" style={styles.kinds}>
          {isAvatarVisible && <Avatar user={user} size={40} />}
          <ChoiceChips
            accessibilityLabel={t('posts.composer.kind')}
            options={[
              {value: 'thought', label: t('posts.kinds.thought')},
              {value: 'review', label: t('posts.kinds.review')},
            ]}
            value={draft.kind}
            onChange={kind => onChange({kind})}
          />
        </Row>
        {!isAudienceFixed && (
          <AudiencePicker
            clubId={draft.clubId}
            onChange={clubId => onChange({clubId})}
          />
        )}
      </Row>
      <ComposerBook draft={draft} onChange={onChange} onPickBook={onPickBook} />
      {hasBookError && (
        <FieldError message={t('posts.composer.bookRequired')} />
      )}
      <AppTextInput
        autoFocus
        multiline
        scrollEnabled={false}
        variant="bodyLarge"
        aria-label={t('posts.composer.text')}
        placeholder={t(`posts.composer.placeholder.${draft.kind}`)}
        value={draft.text}
        onChangeText={text => onChange({text})}
        onSelectionChange={onSelectionChange}
        style={styles.input}
      />
      <ComposerPhotos
        photos={draft.photos}
        onChange={photos => onChange({photos})}
      />
      {draft.isSpoiler && (
        <Banner
          rounded
          tone="warning"
          icon="eye-off"
          title={t('posts.composer.spoilerTitle')}
          message={t('posts.composer.spoilerMessage')}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  fields: {flexGrow: 1},
  options: {columnGap: spacing.sm},
  kinds: {flexShrink: 1},
  input: {flexGrow: 1, minHeight: 72},
});

export default ComposerFields;
