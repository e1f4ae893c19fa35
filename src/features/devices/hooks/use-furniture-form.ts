import type { DeepValue } from '@tanstack/react-form';
import type { Direction, FurnitureType, NewNode, NodeSettings } from '@/lib/furniture/model';
import type { PhraseError } from '@/lib/voice/validate-phrase';
import { useForm, useStore } from '@tanstack/react-form';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { getNicknameForType } from '@/components/furniture/default-nickname';
import { useAppStore } from '@/hooks/use-app-store';
import { useSpeechLanguage } from '@/hooks/use-speech-language';
import { validateNickname } from '@/lib/furniture/text-rules';
import { getPhraseIndex } from '@/lib/voice/phrase-index';
import { validatePhrase } from '@/lib/voice/validate-phrase';

type FormValues = NodeSettings & { forwardPhrase: string; backwardPhrase: string };

type FurnitureFormState = {
  values: FormValues;
  phraseErrors: Record<Direction, PhraseError | undefined>;
  isValid: boolean;
  hasChanges: boolean;
  setValue: <Name extends keyof FormValues>(name: Name, value: DeepValue<FormValues, Name>) => void;
  setFurnitureType: (furnitureType: FurnitureType) => void;
};

export function useFurnitureForm(node: NewNode): FurnitureFormState {
  const { t } = useTranslation();
  const speechLanguage = useSpeechLanguage();
  const savedNodes = useAppStore('furniture', furniture => furniture.nodes);
  const otherNodes = useMemo(() => savedNodes.filter(other => other.id !== node.id), [savedNodes, node.id]);
  const phraseIndex = getPhraseIndex(otherNodes, speechLanguage);

  const defaultValues: FormValues = {
    nickname: node.nickname,
    furnitureType: node.furnitureType,
    forwardPhrase: node.forwardPhrase ?? '',
    backwardPhrase: node.backwardPhrase ?? '',
    voiceRunSeconds: node.voiceRunSeconds,
    isDirectionReversed: node.isDirectionReversed,
  };
  const form = useForm({ defaultValues });
  const values = useStore(form.store, state => state.values);

  // Errors are derived on each render, because they also depend on the speech language, which dictation can change.
  const phraseErrors = {
    forward: validatePhrase(values, 'forward', phraseIndex),
    backward: validatePhrase({ ...values, nickname: values.nickname.trim() || node.nickname }, 'backward', phraseIndex),
  };

  function setFurnitureType(furnitureType: FurnitureType): void {
    form.setFieldValue('nickname', getNicknameForType(t, values, furnitureType, otherNodes.map(other => other.nickname)));
    form.setFieldValue('furnitureType', furnitureType);
  }

  return {
    values,
    phraseErrors,
    isValid: !validateNickname(values.nickname) && !phraseErrors.forward && !phraseErrors.backward,
    hasChanges: !shallow(values, defaultValues),
    setValue: form.setFieldValue,
    setFurnitureType,
  };
}
