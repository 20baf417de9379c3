import type { HostOs } from '@nibwire/protocol';

interface HelpStep {
  text: string;
  commands?: string[];
}

interface HelpTopic {
  title: string;
  steps: HelpStep[];
}

const ADB_INSTALL_STEPS: Record<HostOs, HelpStep> = {
  windows: {
    text: 'Install adb, from Android’s Platform Tools, then open a new terminal.',
    commands: ['winget install Google.PlatformTools'],
  },
  mac: {
    text: 'Install adb, from Android’s Platform Tools.',
    commands: ['brew install --cask android-platform-tools'],
  },
  linux: { text: 'Install your distribution’s adb or android-tools package.' },
};

const PRESSURE_STEPS: Record<HostOs, HelpStep> = {
  windows: {
    text: 'Set your drawing app to Windows Ink. In Krita: Settings > Configure Krita > Tablet Settings > Windows 8+ Pointer Input, then restart Krita.',
  },
  mac: { text: 'Check that Accessibility is allowed under This computer.' },
  linux: { text: 'Restart your drawing app: some look for pens only when they start.' },
};

function getFirewallStep(os: HostOs, port: number): HelpStep {
  switch (os) {
    case 'windows':
      return {
        text: 'Set this network to Private in Settings > Network & internet. Then, in Windows Security > Firewall & network protection > Allow an app through firewall, tick Private for Node.js.',
      };
    case 'mac':
      return {
        text: 'In System Settings > Network > Firewall > Options, allow incoming connections for node. In Privacy & Security > Local Network, turn on your terminal app if it is listed.',
      };
    case 'linux':
      return {
        text: 'If you use a firewall, open these ports. With ufw:',
        commands: [`sudo ufw allow ${port}/tcp`, 'sudo ufw allow 5353/udp'],
      };
  }
}

export function listHelpTopics(os: HostOs, port: number): HelpTopic[] {
  return [
    {
      title: 'My device cannot find this computer',
      steps: [
        { text: 'Put both on the same network. Guest networks and VPNs often keep devices apart.' },
        getFirewallStep(os, port),
        { text: 'In the app, tap “Add by address” and enter an address from this page.' },
      ],
    },
    {
      title: 'Connect with a USB cable',
      steps: [
        {
          text: 'On the device, turn on USB debugging in Settings > Developer options. USB tethering works too, and needs none of these steps.',
        },
        ADB_INSTALL_STEPS[os],
        { text: 'Start adb.', commands: ['adb start-server'] },
        { text: 'Plug in the device, unlock it and tap Allow.' },
      ],
    },
    {
      title: 'Pen pressure does not work',
      steps: [
        {
          text: 'Draw lightly, then firmly. If Pressure on this page stays the same, your stylus does not report it.',
        },
        PRESSURE_STEPS[os],
        { text: 'Pick a brush that responds to pressure.' },
      ],
    },
  ];
}
