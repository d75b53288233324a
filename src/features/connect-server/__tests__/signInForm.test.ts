import {SignInError, TaskServerError} from '../../../shared/api';
import {describeSignInFailure} from '../model/describeSignInFailure';
import {EMPTY_SIGN_IN_VALUES, validateSignInValues} from '../model/signInForm';

const validateValues = values =>
  validateSignInValues({...EMPTY_SIGN_IN_VALUES, address: 'tasks.example.org', ...values});

describe('validateSignInValues', () => {
  it('reports every empty field at once', () => {
    expect(Object.keys(validateValues({address: ' '}).errors)).toEqual([
      'address',
      'username',
      'password',
    ]);
  });

  it('refuses http outside the local network', () => {
    expect(validateValues({address: 'http://example.org'}).errors.address).toMatch(/^Use https/);
  });

  it('removes spaces from the username and the code, but not from the password', () => {
    const {request} = validateValues({
      username: ' demo ',
      password: ' a b ',
      twoFactorCode: '123 456',
    });

    expect(request.login).toMatchObject({
      username: 'demo',
      password: ' a b ',
      twoFactorCode: '123456',
    });
  });

  it.each([' tk_abc\n', 'Bearer tk_abc', 'tk_a\nbc'])('reads the pasted token %j', token => {
    expect(validateValues({authKind: 'token', token}).request.login.token).toBe('tk_abc');
  });
});

describe('describeSignInFailure', () => {
  it.each([
    [new TaskServerError('offline'), 'form', /offline/],
    [new TaskServerError('timeout'), 'address', /Can't reach/],
    [new TaskServerError('untrustedCertificate'), 'address', /certificate/],
    [new TaskServerError('rateLimited'), 'form', /Too many attempts/],
    [new SignInError('notTaskServer'), 'address', /No Vikunja server/],
    [new SignInError('singleSignOnOnly'), 'password', /API token/],
  ])('shows %s at the %s', (error, field, message) => {
    expect(describeSignInFailure(error, 'example.org')).toEqual({
      [field]: expect.stringMatching(message),
    });
  });

  it.each([
    ['192.168.1.20:3456', true],
    ['https://192.168.1.20:3456', false],
    ['example.org', false],
  ])('suggests http for the unreachable address %s: %s', (address, isSuggested) => {
    const errors = describeSignInFailure(new TaskServerError('unreachable'), address);

    expect(errors.address.includes('http://')).toBe(isSuggested);
  });

  it('lists missing permissions by group', () => {
    const error = new SignInError('missingPermissions', [
      {group: 'projects', action: 'read_all'},
      {group: 'tasks', action: 'update'},
      {group: 'tasks', action: 'delete'},
    ]);

    expect(describeSignInFailure(error, '').token).toContain(
      'projects: read all; tasks: update, delete',
    );
  });
});
