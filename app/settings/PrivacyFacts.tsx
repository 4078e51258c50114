import type { ReactNode } from "react";

import { Fact } from "@/components/ui/Fact";
import { Group } from "@/components/ui/Group";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export function PrivacyFacts(): ReactNode {
  return (
    <ScrollScreen header={<Header title="Privacy" />}>
      <Group caption="Yours alone">
        <Fact
          icon="phone-portrait-outline"
          tone="accent"
          title="No account, no server"
          detail="Your library is on this device. The makers of Tuckaway never see it."
        />
        <Fact
          icon="eye-off-outline"
          tone="accent"
          title="No ads or tracking"
          detail="There are no analytics. Scrolling and reading use no network."
        />
      </Group>
      <Group caption="What leaves this device">
        <Fact
          icon="globe-outline"
          title="When you save"
          detail="This device fetches the page and its media, signed out. Those sites see your IP address."
        />
        <Fact
          icon="play-outline"
          title="When you play online"
          detail="Official players, such as YouTube's, load only when you start them. They follow their own privacy rules."
        />
        <Fact
          icon="cloud-outline"
          title="If you turn on sync"
          detail="Your library goes to your own iCloud or a folder you choose, locked feeds included."
        />
      </Group>
      <Group caption="Locks">
        <Fact
          icon="lock-closed-outline"
          tone="warning"
          title="A lock hides. It doesn't encrypt."
          detail="Anyone with your export, your sync folder or a backup of this device can read locked feeds."
        />
      </Group>
    </ScrollScreen>
  );
}
