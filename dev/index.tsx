import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { PhoneScreen } from './preview/components/PhoneScreen';
import { createPreview } from './preview/createPreview';
import { mountPhoneFrame, needsPhoneFrame } from './preview/phoneFrame';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';

async function startPreview(): Promise<void> {
  const { services, simulator } = await createPreview();
  suppressClickAfterDrag();
  registerRootComponent(() => (
    <PhoneScreen simulator={simulator}>
      <App services={services} />
    </PhoneScreen>
  ));
}

if (needsPhoneFrame()) mountPhoneFrame();
else void startPreview();
