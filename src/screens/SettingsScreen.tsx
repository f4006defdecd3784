import { useState } from 'react';
import { ModelExplainer } from '../components/ai/ModelExplainer';
import { Card } from '../components/common/Card';
import { Header } from '../components/common/Header';
import { Label } from '../components/common/Label';
import { Screen, ScrollColumn } from '../components/common/Screen';
import { SectionTitle } from '../components/common/SectionTitle';
import { AppearancePicker } from '../components/settings/AppearancePicker';
import { BoardUsage } from '../components/settings/BoardUsage';
import { DeleteAllSheet } from '../components/settings/DeleteAllSheet';
import { IntelligenceCard } from '../components/settings/IntelligenceCard';
import { SettingRow } from '../components/settings/SettingRow';
import { APP_VERSION } from '../constants/version';
import { toastDone } from '../hooks/toasts';
import { useChangeSettings, useSettings } from '../hooks/useSettings';

export function SettingsScreen() {
  const sampleHidden = useSettings()?.sampleHidden;
  const changeSettings = useChangeSettings();
  const [deleting, setDeleting] = useState(false);

  const showSample = () =>
    changeSettings(
      { sampleHidden: false },
      { onSuccess: () => toastDone('The sample is back in your library') },
    );

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollColumn>
        <SectionTitle>Appearance</SectionTitle>
        <AppearancePicker />
        <SectionTitle>Intelligence and privacy</SectionTitle>
        <IntelligenceCard />
        <ModelExplainer />
        <SectionTitle>Evidence Board storage</SectionTitle>
        <BoardUsage />
        <Label variant="secondary" tone="inkSecondary" className="px-1">
          Nothing is backed up, so a lost phone means lost clips. Share the
          board to keep a copy.
        </Label>
        {sampleHidden && (
          <Card>
            <SettingRow
              icon="eye"
              title="Show sample"
              detail="Puts its card back in the Library"
              onPress={showSample}
            />
          </Card>
        )}
        <Card>
          <SettingRow
            destructive
            icon="trash"
            title="Delete all data"
            detail="Documents, results and clips"
            onPress={() => setDeleting(true)}
          />
        </Card>
        <Label variant="caption" tone="inkSecondary" className="text-center">
          Citelamp {APP_VERSION}
        </Label>
      </ScrollColumn>
      {deleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
