import { joinDetails } from '@storytelling/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale, useMessages } from '../../../i18n';
import {
  Badge,
  Card,
  Column,
  Icon,
  IconButton,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { getPlaceLabel } from '../../places';
import { messages } from '../messages';
import { isPhotoValid } from '../model/validate-memory-form';
import { ImagePreview } from './image-preview';
import { PhotoFields, type PhotoProps } from './photo-fields';

interface PhotoCardProps extends PhotoProps {
  isDuplicate: boolean;
  isSubmitted: boolean;
}

/** A summary of one photo of a batch, which expands to its fields. */
export function PhotoCard({ photo, imageList, isDuplicate, isSubmitted }: PhotoCardProps) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const { isNarrow } = useTheme();
  const [isToggledOpen, setIsToggledOpen] = useState<boolean | null>(null);
  const isOpen = isToggledOpen ?? (imageList.images.length === 1 && !imageList.isImporting);
  if (!isOpen && isSubmitted && !isPhotoValid(photo, locale)) setIsToggledOpen(true);

  const number = imageList.images.indexOf(photo) + 1;
  const placeText = photo.place ? getPlaceLabel(photo.place) : photo.position && t('hasPosition');
  const summary = joinDetails(photo.date.text, placeText);
  const duplicateBadge = isDuplicate && <Badge tone="warning" label={t('duplicate')} />;
  return (
    <Card isPadded={false}>
      <Row gap="none" style={{ paddingRight: spacing.xs }}>
        <Touchable
          label={null}
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => setIsToggledOpen(!isOpen)}
        >
          {!isOpen && <ImagePreview image={photo} label={null} style={styles.thumbnail} />}
          <Column gap="xs" isFlexible style={{ paddingLeft: spacing.xs }}>
            <Text variant="label" numberOfLines={2}>
              {(!isOpen && !isNarrow && photo.caption) || t('photoNumber', { number })}
            </Text>
            {!isOpen && !isNarrow && (
              <Text variant="caption" color={summary ? 'textMuted' : 'accent'}>
                {summary || t(photo.caption ? 'addDate' : 'addCaptionOrDate')}
              </Text>
            )}
            {!isNarrow && duplicateBadge}
          </Column>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textMuted" size={20} />
        </Touchable>
        <IconButton
          icon={X}
          label={t('removePhoto', { number })}
          onPress={() => imageList.removeImage(photo)}
        />
      </Row>
      {isNarrow && isDuplicate && <Column style={styles.fields}>{duplicateBadge}</Column>}
      {isOpen && (
        <Column style={styles.fields}>
          <PhotoFields photo={photo} imageList={imageList} isSubmitted={isSubmitted} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  thumbnail: { width: 68, height: 68, borderRadius: radii.image },
  fields: { padding: spacing.md, paddingTop: 0 },
});
