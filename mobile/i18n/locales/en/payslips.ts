export const payslips = {
  title: 'Payslips',
  one: 'Payslip',
  paid: 'Pay date {{date}}',
  empty: 'No payslips yet',
  emptyMessage: 'They appear here when your employer publishes them.',
  missing: 'This payslip is no longer there',
  download: 'Download',
  share: 'Share',
  downloaded: 'Payslip saved',
  notShared: 'Could not share',
  cannotShow: 'The payslip cannot be shown here',
  cannotShowMessage: 'Download or share it to open it in another app.',
};
