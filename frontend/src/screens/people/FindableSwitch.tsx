import type { ComponentProps } from 'react';
import { SwitchRow } from '@/components/base';

export function FindableSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'label'>) {
  return (
    <SwitchRow
      label="Let contacts find me"
      detail="People who have your email or number can see that you are here."
      {...props}
    />
  );
}
