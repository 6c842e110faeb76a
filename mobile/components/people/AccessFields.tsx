import { ROLES } from '@janitorial/domain';
import Building from 'lucide-react-native/icons/building';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { Labelled } from '@/components/management/Labelled';
import { Group } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ErrorText, Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { lacksSite, type Access } from '@/services/management/people';

interface AccessFieldsProps {
  access: Access;
  showsErrors: boolean;
  onChange(change: Partial<Access>): void;
}

/** A role, and the sites that it holds at. */
export function AccessFields({ access, showsErrors, onChange }: AccessFieldsProps): ReactNode {
  const { t } = useWording();
  const { role, siteIds } = access;
  const sites = useMemberState((state) => state.directory.sites) ?? [];
  const toggle = (id: string): void =>
    onChange({
      siteIds: siteIds.includes(id) ? siteIds.filter((other) => other !== id) : [...siteIds, id],
    });

  return (
    <>
      <Labelled label={t('people.role')}>
        <Tiles
          label={t('people.role')}
          tiles={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
          value={role}
          onChange={(chosen) => onChange({ role: chosen })}
        />
        <Text size="secondary" tone="muted">
          {t(`roleHint.${role}`)}
        </Text>
      </Labelled>
      {role !== 'admin' && (
        <Labelled label={t('tabs.sites')}>
          <ErrorText>{showsErrors && lacksSite(access) ? t('people.needsSite') : null}</ErrorText>
          <Group>
            {sites.map(({ id, name, archived }) => (
              <Row
                key={id}
                role="checkbox"
                icon={Building}
                trailing={!siteIds.includes(id) && <Icon glyph={Square} />}
                title={name}
                subtitle={archived && t('manage.archived')}
                isChosen={siteIds.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </Group>
        </Labelled>
      )}
    </>
  );
}
