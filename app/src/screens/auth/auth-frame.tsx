import type { ReactNode } from 'react';
import { goBack } from '../../components/go-back';
import { Screen, ScreenScroll } from '../../components/screen';
import { SubmitBar, type SubmitBarProps } from '../../features/account/submit-bar';

interface Props {
  title: string;
  submitLabel: string;
  form: SubmitBarProps['form'];
  onBack?: () => void;
  children: ReactNode;
}

export function AuthFrame({ title, submitLabel, form, onBack = goBack, children }: Props) {
  return (
    <Screen title={title} onBack={onBack} footer={<SubmitBar label={submitLabel} form={form} />}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
