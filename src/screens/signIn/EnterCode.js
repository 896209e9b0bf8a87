import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/common/Button.js';
import { IconTile } from '../../components/common/Icon.js';
import { Body, Page } from '../../components/common/Page.js';
import { Question } from '../../components/common/Wizard.js';
import { SmsCodeEntry } from '../../components/signIn/SmsCodeEntry.js';
import { useCodeSignIn } from '../../hooks/useSignIn.js';
import { phoneText } from '../../utils/figures.js';

export function EnterCode({ navigation, route }) {
  const { t } = useTranslation();
  const { phone } = route.params;
  const signIn = useCodeSignIn(phone);
  return (
    <Page title={t('common.appName')}>
      <Body>
        <IconTile name="chatbox-ellipses" size={56} />
        <Question title={t('signIn.enterCode')} hint={t('signIn.sentTo', { phone: phoneText(phone) })} />
        <SmsCodeEntry sent={route.params} check={signIn} label={t('signIn.submit')} />
        <LinkButton label={t('signIn.changeNumber')} onPress={navigation.goBack} />
      </Body>
    </Page>
  );
}
