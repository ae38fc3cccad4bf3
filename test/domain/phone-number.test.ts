import { normalizePhoneNumber, parsePhoneNumber } from '../../functions/src/journeys/phone-number';

test.each([
  '020 7946 0018',
  '(020) 7946-0018',
  '020.7946.0018',
  '+44 (0)20 7946 0018',
  '+44 020 7946 0018',
  '(+44) 20 7946 0018',
  '+ 44 20 7946 0018',
  '0044 20 7946 0018',
  '442079460018',
  '+44\ufe0d 20 7946 0018',
  '\u202a+44\u00a020\u20117946\u20110018\u202c',
  '020\u00ad7946\u200b0018\r\n',
  '＋４４ ２０ ７９４６ ００１８',
  '٠٢٠ ٧٩٤٦ ٠٠١٨',
  'tel:+44-20-7946-0018',
  'Tel. 020 7946 0018 (office)',
  '☎️ 020 7946 0018',
  "'02079460018",
])('the British number %j is +442079460018', (text) => {
  expect(parsePhoneNumber(text, 'GB')).toEqual({ phoneNumber: '+442079460018' });
});

test.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['+1 (773) 555-0123', 'GB', '+17735550123'],
  ['001 212 555 0123', 'GB', '+12125550123'],
  ['(212) 555-0123', 'US', '+12125550123'],
  ['1-212-555-0123', 'US', '+12125550123'],
  ['06 39 98 12 34', 'FR', '+33639981234'],
  ['612 34 56 78', 'ES', '+34612345678'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['312 345 6789', 'IT', '+393123456789'],
  ['81234 56789', 'IN', '+918123456789'],
  ['(11) 96123-4567', 'BR', '+5511961234567'],
])('%j in %s is %s', (text, country, phoneNumber) => {
  expect(parsePhoneNumber(text, country)).toEqual({ phoneNumber });
});

test.each([
  ['(773) 555-0123', 'GB', 'missing_prefix'],
  ['(212) 555-0123', 'GB', 'missing_prefix'],
  ['415-555-0123', 'GB', 'missing_prefix'],
  ['7700900123', 'GB', 'missing_prefix'],
  ['O7700 900123', 'GB', 'missing_prefix'],
  ['612 34 56 78', 'FR', 'missing_prefix'],
  ['(212) 555-0123', 'DE', 'missing_prefix'],
  ['020 7946 0018 x214', 'GB', 'has_extension'],
  ['020 7946 0018 ext. 214', 'GB', 'has_extension'],
  ['020 7946 0018 (Ext 214)', 'GB', 'has_extension'],
  ['+44 20 7946 0018,,214', 'GB', 'has_extension'],
  ['+442079460018;ext=214', 'GB', 'has_extension'],
  ['020 7946 0018 #214', 'GB', 'has_extension'],
  ['020 7946 0018 option 2', 'GB', 'invalid'],
  ['07700 900123 or 07700 900124', 'GB', 'invalid'],
  ['07700 900123 / 07700 900124', 'GB', 'invalid'],
  ['07700 900123\n07700 900124', 'GB', 'invalid'],
  ['1 773 555 0123', 'GB', 'invalid'],
  ['4.42079E+11', 'GB', 'invalid'],
  ['07911 12345', 'GB', 'invalid'],
  ['0800 FLOWERS', 'GB', 'invalid'],
  ['unknown', 'GB', 'invalid'],
])('%j in %s is refused as %s', (text, country, error) => {
  expect(parsePhoneNumber(text, country)).toEqual({ error });
  expect(normalizePhoneNumber(text, country)).toBeNull();
});
