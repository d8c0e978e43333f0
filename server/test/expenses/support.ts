import sharp from 'sharp';

export const LUNCH = {
  date: '2026-06-01',
  merchant: 'Café Öst',
  amount: '120.00',
  vatAmount: '24.00',
  category: 'meals',
};

export const TRIP = {
  departAt: '2026-09-10T08:00:00+02:00',
  returnAt: '2026-09-10T17:30:00+02:00',
  destination: 'Malmö',
  purpose: 'Training',
};

export const picture = (width = 600, height = 800, background = '#ddd') =>
  sharp({ create: { width, height, channels: 3, background } });

export async function upload(client, expenseId, bytes, { query = '', headers = {} } = {}) {
  const form = new FormData();
  form.append('image', new Blob([bytes], { type: 'image/jpeg' }), 'receipt.jpg');
  const encoded = new Response(form);
  return client.post(`/expenses/${expenseId}/receipt${query}`, Buffer.from(await encoded.arrayBuffer()), {
    'content-type': encoded.headers.get('content-type'),
    ...headers,
  });
}

export async function draftWithReceipt(employee, fields = {}) {
  const { id } = (await employee.post('/expenses', { ...LUNCH, ...fields })).body;
  return (await upload(employee, id, await picture().jpeg().toBuffer())).body;
}

export async function submitted(employee, fields = {}) {
  const { id } = await draftWithReceipt(employee, fields);
  return (await employee.post(`/expenses/${id}/submit`)).body;
}
