import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { sharedMessages, useMessages, type Translate } from '../../i18n';
import { APP_VERSION, useAction } from '../../shell';
import { Column, Icon, Illustration, ListGroup, ListRow, Screen, Text, useTheme } from '../../ui';
import { messages } from './messages';

const listCredits = (t: Translate<typeof messages>) =>
  [
    { subject: 'places', name: 'GeoNames (CC BY 4.0)', url: 'https://www.geonames.org' },
    {
      subject: 'streets',
      name: t('openStreetMapCredit'),
      url: 'https://www.openstreetmap.org/copyright',
    },
    { subject: 'streets', name: '© OpenMapTiles, OpenFreeMap', url: 'https://openfreemap.org' },
    { subject: 'borders', name: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
    { subject: 'typefaces', name: 'Literata, Inter (OFL 1.1)', url: 'https://openfontlicense.org' },
    { subject: 'icons', name: 'Lucide (ISC)', url: 'https://lucide.dev/license' },
  ] as const;

export function AboutScreen() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { isNarrow } = useTheme();
  const openUrl = useAction((url: string) => Linking.openURL(url), { hasErrorToast: true });
  return (
    <Screen title={t('about')}>
      <Illustration name="photos" width={200} />
      <Column gap="xs" align="center">
        <Text variant="title" align="center">
          {tShared('appName')}
        </Text>
        <Text color="textMuted" selectable>
          {t('version', { version: APP_VERSION })}
        </Text>
      </Column>
      <ListGroup title={t('credits')}>
        {listCredits(t).map(({ subject, name, url }) => (
          <ListRow
            key={url}
            title={name}
            description={t(`credit.${subject}`)}
            trailing={!isNarrow && <Icon icon={ExternalLink} color="textMuted" size={20} />}
            onPress={() => openUrl.run(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
