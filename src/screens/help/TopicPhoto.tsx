import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { radius, spacing, useThemedStyles, type Theme } from '../../theme';
import * as englishPhotos from './photos/en';
import * as portuguesePhotos from './photos/pt-BR';
import { PHONE_PHOTO_SIZE, TV_PHOTO_SIZE } from './photos/sizes';
import type { TopicId } from './topics';

export function TopicPhoto({ topicId }: { topicId: TopicId }) {
  const { t, i18n } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const photos = i18n.language === 'en' ? englishPhotos : portuguesePhotos;
  return (
    <View style={styles.backdrop}>
      <View
        accessible
        role="img"
        aria-label={t(`help.topics.${topicId}.photo`)}
        style={[styles.frame, topicId === 'displays' ? styles.tv : styles.phone]}
      >
        <Image source={photos[topicId]} style={styles.photo} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      alignItems: 'center',
      padding: spacing.lg,
      borderRadius: radius.hero,
      backgroundColor: colors.brandTint,
    },
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.tile,
    },
    phone: { width: 216, aspectRatio: PHONE_PHOTO_SIZE.width / PHONE_PHOTO_SIZE.height },
    tv: { width: '100%', aspectRatio: TV_PHOTO_SIZE.width / TV_PHOTO_SIZE.height },
    photo: { width: '100%', height: '100%' },
  });
