import Ban from 'lucide-react-native/icons/ban';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gem from 'lucide-react-native/icons/gem';
import History from 'lucide-react-native/icons/history';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useContainer } from '@/hooks/useContainer';
import { isWithinRadius } from '@/lib/geography';
import { findSite } from '@/services/catalog';

import { useDevSettings } from '../devSettings';
import {
  addSampleHistory,
  createMoveAction,
  injectRarity,
  type MenuAction,
  resetPermissions,
  SAMPLE_OBSERVATION_COUNT,
} from './menuActions';
import { SignInCodeCard } from './SignInCodeCard';

const SITE_IDS = ['djurgarden', 'ottenby', 'falsterbo', 'getteron', 'hornborgasjon', 'ammarnas'];
const AT_SITE_RADIUS_KM = 5;

const ACTION_ROWS = [
  { icon: Gem, title: 'Inject a rarity', subtitle: 'Near the home point, or else the position', action: injectRarity },
  {
    icon: History,
    title: 'Load a sample history',
    subtitle: `Adds ${SAMPLE_OBSERVATION_COUNT} invented observations`,
    action: addSampleHistory,
  },
  { icon: RotateCcw, title: 'Reset permissions', subtitle: 'Location and notifications', action: resetPermissions },
];

export function MenuSheet({ onClose }: { onClose(): void }) {
  const container = useContainer();
  const { position, isOffline, promptAnswer } = useDevSettings();
  const [message, setMessage] = useState<string | null>(null);
  const sites = SITE_IDS.map(findSite).filter((site) => site !== undefined);

  function runAction(action: MenuAction) {
    action(container).then(setMessage, (error: unknown) => setMessage(`Failed: ${String(error)}`));
  }

  const footer = message && (
    <Text role="status" variant="bodyStrong" isCentered selectable>
      {message}
    </Text>
  );
  return (
    <Sheet title="Development menu" isVisible footer={footer} onClose={onClose}>
      <Banner
        icon={FlaskConical}
        tone="warning"
        message="Sample data: the development server invents its sightings from the season figures. They are not real reports."
      />
      <Card isFlush>
        {ACTION_ROWS.map(({ icon, action, ...texts }) => (
          <Row
            key={texts.title}
            {...texts}
            titleVariant="bodyStrong"
            leading={<IconTile icon={icon} />}
            onPress={() => runAction(action)}
          />
        ))}
        <SwitchRow
          title="Offline"
          leading={<IconTile icon={WifiOff} />}
          isOn={isOffline}
          onChange={(isOn) => useDevSettings.setState({ isOffline: isOn })}
        />
        <SwitchRow
          title="Deny permission prompts"
          leading={<IconTile icon={Ban} />}
          isOn={promptAnswer === 'denied'}
          onChange={(isOn) => useDevSettings.setState({ promptAnswer: isOn ? 'denied' : 'granted' })}
        />
      </Card>
      <Card title="Position">
        <ChipGroup>
          {sites.map((site) => (
            <Chip
              key={site.id}
              label={site.name}
              isSelected={isWithinRadius(position, site, AT_SITE_RADIUS_KM)}
              onPress={() => runAction(createMoveAction(site))}
            />
          ))}
        </ChipGroup>
      </Card>
      <SignInCodeCard onAction={runAction} />
    </Sheet>
  );
}
