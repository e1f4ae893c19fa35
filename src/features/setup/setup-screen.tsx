import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { GatewayScan } from '@/components/discovery/gateway-scan';
import { LanguageSheet } from '@/components/language/language-sheet';
import { SLIDE_IN } from '@/components/ui/animation';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { useSheet } from '@/components/ui/use-sheet';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { GatewayStep } from './components/gateway-step';
import { NodesStep } from './components/nodes-step';
import { PermissionStep } from './components/permission-step';
import { StepIndicator } from './components/step-indicator';
import { WelcomeStep } from './components/welcome-step';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useControllers();
  const step = useAppStore('setup', state => state.step);
  const hasInput = useAppStore('setup', state => state.gatewayNickname !== null);
  const [languageSheet, openLanguageSheet] = useSheet();
  const [leaveSheet, openLeaveSheet] = useSheet();
  const isFirstStep = step === 'welcome';

  useDoubleTapGuard(step);
  useBackHandler(!isFirstStep || hasInput, isFirstStep ? openLeaveSheet : setup.openPreviousStep);

  const exitAction = <Button variant="plain" size="small" label={t('setup.later')} onPress={hasInput ? openLeaveSheet : setup.leaveWizard} />;

  return (
    <Screen>
      <ScreenHeader
        action={<IconButton icon="language" label={t('settings.language.title')} onPress={openLanguageSheet} />}
        onBack={isFirstStep ? undefined : setup.openPreviousStep}
      >
        <StepIndicator step={step} />
      </ScreenHeader>
      <Animated.View key={step} entering={SLIDE_IN} className="flex-1">
        {step === 'welcome' && <WelcomeStep exitAction={exitAction} />}
        {step === 'permission' && <PermissionStep exitAction={exitAction} />}
        {step === 'scan' && <GatewayScan exitAction={exitAction} onSelect={setup.selectGateway} />}
        {step === 'gateway' && <GatewayStep />}
        {step === 'nodes' && <NodesStep exitAction={exitAction} />}
      </Animated.View>
      <LanguageSheet {...languageSheet} setting="language" />
      <ConfirmationSheet
        {...leaveSheet}
        icon="alert"
        title={t('setup.leave.title')}
        body={t('setup.leave.body')}
        confirmLabel={t('setup.leave.confirm')}
        cancelLabel={t('setup.leave.stay')}
        onConfirm={setup.leaveWizard}
      />
    </Screen>
  );
}
