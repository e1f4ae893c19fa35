import type { NavigationAction } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { NewNode, NodeSettings } from '@/lib/furniture/model';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardSheet } from '@/components/feedback/discard-sheet';
import { AvailabilityLabel } from '@/components/furniture/availability-label';
import { HoldPads } from '@/components/furniture/hold-pads';
import { NicknameField } from '@/components/furniture/nickname-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup, SectionTitle, SwitchRow } from '@/components/ui/list-row';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { usePadScrollHandlers } from '@/hooks/use-pad-scroll-handlers';
import { DIRECTIONS } from '@/lib/furniture/model';
import { useDiscardGuard } from '../hooks/use-discard-guard';
import { useFurnitureForm } from '../hooks/use-furniture-form';
import { DeleteNodeButton } from './delete-node-button';
import { FurnitureTypePicker } from './furniture-type-picker';
import { PhraseField } from './phrase-field';
import { RunTimeField } from './run-time-field';

type Props = {
  title: string;
  node: NewNode;
  hasTestPads?: boolean;
  /** Dispatched after a successful save. */
  exitAction: NavigationAction;
  /** Both return `false` on failure, which keeps the form open with its input. */
  onSave: (settings: NodeSettings) => boolean;
  onDelete?: () => boolean;
};

/** The screen that Add Device and Device Edit share. */
export function FurnitureForm({ title, node, hasTestPads = false, exitAction, onSave, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollHandlers = usePadScrollHandlers();
  const { values, phraseErrors, isValid, hasChanges, setValue, setFurnitureType } = useFurnitureForm(node);
  const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

  function saveNode(): void {
    if (onSave(values))
      leaveScreen(exitAction);
  }

  function deleteNode(): void {
    if (onDelete?.())
      leaveScreen(StackActions.popToTop());
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenBody {...scrollHandlers}>
        {hasTestPads && (
          <Card className="gap-3 p-3">
            <View className="gap-0.5 px-1">
              <Text variant="label">{t('form.testHint')}</Text>
              <AvailabilityLabel nodeId={node.id} onlineText={t('furniture.board', { id: node.id })} />
            </View>
            <HoldPads node={{ ...values, id: node.id }} />
          </Card>
        )}
        <FurnitureTypePicker value={values.furnitureType} onChange={setFurnitureType} />
        <NicknameField
          label={t('furniture.nickname')}
          value={values.nickname}
          onChangeText={text => setValue('nickname', text)}
        />
        <SectionTitle>{t('form.phrases')}</SectionTitle>
        {DIRECTIONS.map(direction => (
          <PhraseField
            key={direction}
            direction={direction}
            value={values[`${direction}Phrase`]}
            error={phraseErrors[direction]}
            onChange={phrase => setValue(`${direction}Phrase`, phrase)}
          />
        ))}
        <RunTimeField seconds={values.voiceRunSeconds} onChange={seconds => setValue('voiceRunSeconds', seconds)} />
        <ListGroup>
          <SwitchRow
            title={t('form.swapDirections')}
            isOn={values.isDirectionReversed}
            onChange={isOn => setValue('isDirectionReversed', isOn)}
          />
        </ListGroup>
        {onDelete && <DeleteNodeButton node={node} onDelete={deleteNode} />}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common.save')} isDisabled={!isValid} onPress={saveNode} />
      </ScreenFooter>
      <DiscardSheet {...discardSheet} onDiscard={() => leaveScreen(CommonActions.goBack())} />
    </Screen>
  );
}
