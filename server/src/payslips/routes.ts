import { checked } from '@timecard/domain';

import { employeeParams, findEmployee } from '../companies/staff';
import { hrAuthorOf } from '../http/author';
import { idParams, MAX_BODY_BYTES } from '../http/input';
import { pageQuery } from '../http/paging';
import type { Routes } from '../http/routes';
import { pageWith } from '../http/shapes';
import { MAX_PAYSLIP_BYTES, payslipSchema, publishPayslip, removePayslip } from './publish';
import { companyPayslipPage, companyPayslipQuery, ownPayslipPage } from './queries';
import { PAYSLIP, PAYSLIP_LINE, PUBLISHED } from './shapes';

const uploadSchema = payslipSchema.shape({
  pdf: checked(
    'base64',
    { en: 'Must be the PDF in base64.', sv: 'Måste vara PDF-filen i base64.' },
    (value) => !/[^\w+/=\s-]/.test(value),
  )
    .required()
    .meta({ jsonSchema: { description: 'The PDF in base64; at most 10 MB before encoding.' } }),
});

// Base64 takes four characters for three bytes, and a little more where it is broken into lines.
const UPLOAD_LIMIT = Math.ceil(MAX_PAYSLIP_BYTES * 1.4) + MAX_BODY_BYTES;

export const payslipRoutes: Routes = (api, { db }) => {
  api.get(
    '/payslips',
    {
      schema: {
        summary: 'Payslips, latest pay date first',
        querystring: pageQuery,
        response: { 200: pageWith(PAYSLIP) },
      },
    },
    (request) => ownPayslipPage(db, request.account.employee.id, request.query),
  );
};

export const hrPayslipRoutes: Routes = (api, { db, writer }) => {
  api.get(
    '/payslips',
    {
      schema: {
        summary: 'Published payslips, latest pay date first',
        querystring: companyPayslipQuery,
        response: { 200: pageWith(PAYSLIP_LINE) },
      },
    },
    ({ company, query }) => companyPayslipPage(db, company, query),
  );

  api.post(
    '/employees/:employee/payslips',
    {
      bodyLimit: UPLOAD_LIMIT,
      schema: {
        summary: 'Publish a payslip, or replace the one with the same pay date and period',
        params: employeeParams,
        body: uploadSchema,
        response: { 200: PUBLISHED },
      },
    },
    async (request) => {
      const { pdf, ...payslip } = request.body;
      const { id } = await findEmployee(db, request.company, request.params.employee);
      return writer.alone(hrAuthorOf(request, id), (write) =>
        publishPayslip(write, payslip, Buffer.from(pdf, 'base64')),
      );
    },
  );

  api.delete(
    '/payslips/:id',
    { schema: { summary: 'Take back a payslip and its file', params: idParams, response: { 200: PAYSLIP } } },
    ({ company, params }) => removePayslip(db, company, params.id),
  );
};
