import axios from 'axios';

import type { Login, LoginRole } from '../demo/logins';
import type { PhoneControls } from './PhoneControls';

async function fillEmptyLibrary(phone: PhoneControls): Promise<void> {
  const { assets } = await phone.services.photoLibrary.listAssets({ limit: 1 });
  if (assets.length > 0) {
    return;
  }
  const { data: fileNames } = await axios.get<string[]>('/dev/library');
  for (const fileName of fileNames) {
    const { data } = await axios.get<Blob>(`/dev/library/${fileName}`, {
      responseType: 'blob',
    });
    await phone.addLibraryFile(new File([data], fileName));
  }
}

/** Signs in as one of the people in the demo data of `npm run dev`. */
export async function signInToDemo(
  phone: PhoneControls,
  loginRole: LoginRole,
): Promise<void> {
  const { data: login } = await axios.post<Login>(`/dev/logins/${loginRole}`);
  await phone.signIn(login);
  phone.store.setState({ loginRole });
  void fillEmptyLibrary(phone);
}
