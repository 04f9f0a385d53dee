import { emailFormSchema } from '../emailForm';

test.each([
  ' mia@example.org\n',
  'Mia Rossi <mia@example.org>',
  'mailto:mia@example.org',
  'ｍｉａ＠ｅｘａｍｐｌｅ．ｏｒｇ',
])('reads %j as the plain address', email => {
  expect(emailFormSchema.parse({ email })).toEqual({
    email: 'mia@example.org',
  });
});

test.each(['', 'mia', 'mia@example', 'mia@example..org', 'a@b.org, c@d.org'])(
  'refuses %j with an example',
  email => {
    expect(emailFormSchema.safeParse({ email }).error.issues[0].message).toBe(
      'Enter an address such as name@example.com.',
    );
  },
);
