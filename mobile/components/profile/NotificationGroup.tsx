import type { NotificationSwitches } from '@janitorial/domain';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, Switch } from 'react-native';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { usePalette } from '@/contexts/AppearanceContext';
import { useWording } from '@/contexts/WordingContext';

const SWITCHES = ['urgent', 'assignments', 'status', 'comments'] as const;

type SwitchName = keyof NotificationSwitches;

interface SwitchRowProps {
  name: SwitchName;
  isSaved: boolean;
  onSave(change: Partial<NotificationSwitches>): Promise<void>;
}

function SwitchRow({ name, isSaved, onSave }: SwitchRowProps): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  // The switch moves at once, and goes back if the save fails.
  const [wish, setWish] = useState<{ isOn: boolean } | null>(null);
  const isOn = wish?.isOn ?? isSaved;

  function flip(): void {
    const next = { isOn: !isOn };
    setWish(next);
    void onSave({ [name]: next.isOn }).then(() =>
      setWish((latest) => (latest === next ? null : latest)),
    );
  }

  return (
    // The whole row is a target for a thumb. A screen reader gets the switch itself.
    <Pressable accessible={false} tabIndex={-1} onPress={flip} className="active:bg-quiet">
      <Row
        title={t(`profile.${name}`)}
        subtitle={t(`profile.${name}Hint`)}
        trailing={
          <Switch
            aria-label={t(`profile.${name}`)}
            value={isOn}
            trackColor={{ false: palette.muted, true: palette.action }}
            thumbColor={palette.white}
            // In a browser the switch's click reaches the row as well.
            {...Platform.select({
              web: { activeThumbColor: palette.white },
              default: { onValueChange: flip },
            } as Record<'web' | 'default', object>)}
          />
        }
      />
    </Pressable>
  );
}

export function NotificationGroup({
  saved,
  onSave,
}: { saved: NotificationSwitches } & Pick<SwitchRowProps, 'onSave'>): ReactNode {
  const { t } = useWording();
  return (
    <Group title={t('profile.notifications')}>
      {SWITCHES.map((name) => (
        <SwitchRow key={name} name={name} isSaved={saved[name]} onSave={onSave} />
      ))}
    </Group>
  );
}
