import { selectMemoryFiles, type AlbumWithPhotos } from '@storytelling/client';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { MediaImage, routes, SyncBadge, useStory } from '../../shell';
import { Column, createStyles, Icon, radii, spacing, Text, Touchable } from '../../ui';

export function AlbumCard({ album, photos }: AlbumWithPhotos) {
  const tShared = useMessages(sharedMessages);
  const styles = useStyles();
  const [firstPhoto] = photos;
  const coverFile = useStory((view) => firstPhoto && selectMemoryFiles(view, firstPhoto.id)[0]);
  return (
    <Column gap="xs">
      <Touchable
        label={null}
        style={styles.link}
        onPress={() => router.navigate(routes.album(album.storyId, album.id))}
      >
        <View style={styles.backPage} />
        {coverFile ? (
          <MediaImage file={coverFile} variant="preview" label={null} style={styles.cover} />
        ) : (
          <View style={[styles.cover, styles.emptyCover]}>
            <Icon icon={Images} color="success" size={40} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {album.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {tShared('photoCount', { count: photos.length })}
          </Text>
        </View>
      </Touchable>
      <SyncBadge itemId={album.id} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The padding holds the focus ring, which the list's row would cut off outside the card.
  link: { marginHorizontal: -2, padding: 2, borderRadius: radii.card, outlineOffset: -2 },
  backPage: {
    height: 6,
    marginHorizontal: spacing.lg,
    marginBottom: 2,
    borderTopLeftRadius: radii.image,
    borderTopRightRadius: radii.image,
    backgroundColor: colors.border,
  },
  cover: { width: '100%', aspectRatio: 1, borderRadius: radii.card },
  emptyCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.successSurface,
  },
  texts: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
}));
