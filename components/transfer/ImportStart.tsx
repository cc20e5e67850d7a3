import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Globe from 'lucide-react-native/icons/globe';
import Leaf from 'lucide-react-native/icons/leaf';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import type { ImportFailure } from '@/hooks/useImport';

import { RecentImports } from './RecentImports';

const SOURCES = [
  ['artportalen', Leaf],
  ['ebird', Globe],
  ['spreadsheet', FileSpreadsheet],
  ['nameList', ListChecks],
  ['blahake', ArchiveRestore],
] as const;

export function ImportStart({ failure, onChooseFile }: { failure?: ImportFailure; onChooseFile(): void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('transfer.import.title')}
      footer={<Button label={t('transfer.import.chooseFile')} icon={FileInput} onPress={onChooseFile} />}
    >
      {failure ? (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={t(`transfer.errors.${failure.code}`, { rowNumber: failure.rowNumber })}
        />
      ) : (
        <EmptyState
          speciesId="cyanistes-caeruleus"
          title={t('transfer.import.heading')}
          message={t('transfer.import.message')}
          isCompact
        />
      )}
      <RecentImports />
      <Card isFlush title={t('transfer.import.sourcesTitle')}>
        {SOURCES.map(([source, icon]) => (
          <Row
            key={source}
            title={t(`transfer.sources.${source}`)}
            titleVariant="bodyStrong"
            subtitle={t(`transfer.sourceHints.${source}`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
    </Screen>
  );
}
