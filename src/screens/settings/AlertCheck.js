import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/common/Button.js';
import { RowsCard } from '../../components/common/Card.js';
import { FailureNotice, Notice } from '../../components/common/Notice.js';
import { Body, Footer, Page } from '../../components/common/Page.js';
import { InfoRow } from '../../components/common/rows.js';
import { useDevice } from '../../context/runtime.js';
import { useMe } from '../../hooks/useMe.js';
import { useIsSocketConnected, useTestAlert } from '../../hooks/useNotifications.js';
import { useIsBatterySaverOn, useNotificationPermission } from '../../hooks/usePermissions.js';

export function AlertCheck({ navigation }) {
  const { t } = useTranslation();
  const { systemSettings } = useDevice();
  const me = useMe();
  const permission = useNotificationPermission();
  const test = useTestAlert();
  const checks = {
    permission: { isGood: permission.status === 'granted', fix: permission.allow },
    connection: { isGood: useIsSocketConnected() },
    battery: { isGood: !useIsBatterySaverOn(), fix: () => systemSettings.open('battery') },
    duty: { isGood: me.online, fix: () => navigation.popTo('Tabs', { screen: 'Home' }) },
    switch: { isGood: !me.mutedKinds.includes('jobs'), fix: () => navigation.navigate('AlertSwitches') },
  };

  return (
    <Page title={t('alertCheck.title')}>
      <Body>
        <RowsCard>
          {Object.entries(checks).map(([name, { isGood, fix }]) => (
            <InfoRow
              key={name}
              icon={isGood ? 'checkmark' : 'warning'}
              tone={isGood ? 'money' : 'notice'}
              title={t(`alertCheck.${name}.name`)}
              detail={t(`alertCheck.${name}.${isGood ? 'good' : 'bad'}`)}
            >
              {!isGood && fix && <LinkButton label={t('alertCheck.fix')} onPress={fix} />}
            </InfoRow>
          ))}
        </RowsCard>
      </Body>
      <Footer>
        <FailureNotice of={test} />
        {test.result && <Notice tone="money" icon="checkmark-circle" text={t('alertCheck.arrived')} />}
        <Button icon="notifications" label={t('alertCheck.send')} busy={test.busy} onPress={test.run} />
      </Footer>
    </Page>
  );
}
