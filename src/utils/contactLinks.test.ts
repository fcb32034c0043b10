import {buildMailUrl, buildWhatsAppUrl} from './contactLinks';

const message = {subject: 'Su cita', body: 'Ávila & Hijos:\n10:00'};

it('builds a WhatsApp link with digits only and an encoded message', () => {
  expect(buildWhatsAppUrl('+525655500142', message)).toBe(
    'https://wa.me/525655500142?text=%C3%81vila%20%26%20Hijos%3A%0A10%3A00',
  );
});

it('builds a mail link with an encoded address, subject and body', () => {
  expect(buildMailUrl('ines+citas@example.com', message)).toBe(
    'mailto:ines%2Bcitas@example.com?subject=Su%20cita&body=%C3%81vila%20%26%20Hijos%3A%0A10%3A00',
  );
});
