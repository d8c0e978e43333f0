import { useNavigation } from '@react-navigation/native';
import { SECTION_SCHEMAS, type Profile, type ProfileSection, type SectionInput } from '@timecard/domain';
import type { ComponentProps, ReactNode } from 'react';

import {
  FieldRow,
  Icon,
  QueryState,
  Screen,
  showToast,
  Text,
  TextField,
  useForm,
  type FormHandle,
  type IconName,
} from '@/components';
import { useProfile, useSaveSection } from '@/features/profile/hooks';
import { useT } from '@/i18n';

export interface SectionProps {
  title: string;
  profile: Profile;
}

interface LoaderProps {
  section: ProfileSection | 'work';
  page: (props: SectionProps) => ReactNode;
}

/** Opens a section's page once there is a profile to fill it with. */
export function WithProfile({ section, page: Page }: LoaderProps): ReactNode {
  const title = useT()(`profile.${section}.title`);
  const query = useProfile();
  if (query.data) return <Page title={title} profile={query.data} />;
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

interface SectionForm<Section extends ProfileSection, Values> {
  initialValues: Values;
  toInput: (values: Values) => SectionInput<Section>;
  onSaved?: (values: Values) => unknown;
  onRefused?: (error: unknown) => void;
}

/** A form that saves one section and goes back. */
export function useSectionForm<Section extends ProfileSection, Values extends Record<string, string>>(
  section: Section,
  { initialValues, toInput, onSaved, onRefused }: SectionForm<Section, Values>,
): FormHandle<Values> {
  const t = useT();
  const navigation = useNavigation();
  const save = useSaveSection();
  return useForm({
    initialValues,
    schema: SECTION_SCHEMAS[section],
    toInput,
    async onSubmit(values) {
      try {
        await save(section, toInput(values));
      } catch (error) {
        onRefused?.(error);
        throw error;
      }
      onSaved?.(values);
      showToast(t('profile.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}

/** A text field that says "Add" while it is empty. */
export function ProfileField(props: ComponentProps<typeof TextField>): ReactNode {
  return <TextField placeholder={useT()('common.add')} autoCorrect={false} {...props} />;
}

interface ReadOnlyProps {
  label: string;
  icon: IconName;
  value: string | null;
  /** Tells it from the fields beside it. */
  locked?: boolean;
}

export function ReadOnlyRow({ value, locked, ...row }: ReadOnlyProps): ReactNode {
  const t = useT();
  return (
    <FieldRow {...row} trailing={locked && <Icon name="lock" size={18} color="muted" />}>
      <Text color={value ? 'text' : 'muted'}>{value || t('profile.notGiven')}</Text>
    </FieldRow>
  );
}

export const Footnote = ({ children }: { children: string }): ReactNode => (
  <Text variant="caption" color="muted">
    {children}
  </Text>
);
