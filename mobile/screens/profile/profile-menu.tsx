import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@timecard/domain';
import type { ReactNode } from 'react';

import { ListRow, RowGroup, Section, Text, type IconName } from '@/components';
import { useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Navigation } from '@/navigation/routes';

import { fullNameOf } from './wording';

const PAGES = {
  personal: 'PersonalDetails',
  contact: 'ContactDetails',
  address: 'Address',
  salary: 'SalaryPayment',
  union: 'TradeUnion',
  children: 'Children',
  nextOfKin: 'NextOfKin',
} as const;

const namesOf = (people: { name: string }[]): string => people.map(({ name }) => name).join(', ');

export function ProfileMenu({ profile }: { profile: Profile }): ReactNode {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const { employee, contact, address, salary, union, children, nextOfKin } = profile;

  const row = (section: keyof typeof PAGES, icon: IconName, detail: string): ReactNode => (
    <ListRow
      icon={icon}
      title={t(`profile.${section}.title`)}
      detail={detail}
      trailing={
        detail === '' && (
          <Text variant="label" color="primary">
            {t('common.add')}
          </Text>
        )
      }
      onPress={() => navigation.navigate(PAGES[section])}
    />
  );

  return (
    <>
      <Section title={t('profile.groups.work')}>
        <RowGroup>
          <ListRow
            icon="payslip"
            title={t('payslips.title')}
            onPress={() => navigation.navigate('Payslips')}
          />
          {row('salary', 'bank', joined([salary.bankName, salary.accountNumber]))}
          <ListRow
            icon="briefcase"
            title={t('profile.work.title')}
            detail={joined([employee.employeeNumber, employee.department])}
            onPress={() => navigation.navigate('WorkInformation')}
          />
          {row('union', 'team', union.unionName)}
        </RowGroup>
      </Section>
      <Section title={t('profile.groups.you')}>
        <RowGroup>
          {row('personal', 'idCard', fullNameOf(employee))}
          {row('contact', 'phone', contact.mobilePhone || contact.workPhone || contact.privateEmail)}
          {row('address', 'home', joined([address.street, address.city]) || address.postalCode)}
        </RowGroup>
      </Section>
      <Section title={t('profile.groups.family')}>
        <RowGroup>
          {row('children', 'child', namesOf(children))}
          {row('nextOfKin', 'heart', namesOf(nextOfKin))}
        </RowGroup>
      </Section>
    </>
  );
}
