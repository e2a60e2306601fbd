import type {ReactElement} from 'react';
import {z} from 'zod';
import type {Address} from '../../preview/address';
import {BILLING_MODES} from '../../standIns/billing';
import {Segments, Switch} from '../controls';
import type {PanelProps, PanelSection} from '../section';

const flagsSchema = z.object({
  premium: z.stringbool().catch(false),
  billing: z.enum(BILLING_MODES).catch('succeed'),
});

function readFlags(address: Address): z.infer<typeof flagsSchema> {
  return flagsSchema.parse({
    premium: address.get('premium'),
    billing: address.get('billing'),
  });
}

function Body({preview: {address}}: PanelProps): ReactElement {
  const flags = readFlags(address);
  return (
    <>
      <Switch
        label="Subscribed"
        value={flags.premium}
        onChange={isOn => address.set({premium: isOn ? '1' : ''})}
      />
      <Segments
        label="Purchases"
        value={flags.billing}
        options={{succeed: 'Succeed', fail: 'Fail', cancel: 'Cancel'}}
        onChange={billing => address.set({billing})}
      />
    </>
  );
}

export const section: PanelSection = {
  title: 'Billing',
  order: 60,
  Body,
  apply({preview, services: {billing}}) {
    const flags = readFlags(preview.address);
    billing.mode = flags.billing;
    billing.setPremium(flags.premium);
  },
};
