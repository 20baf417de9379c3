import type { Permission } from '@nibwire/protocol';

interface PermissionHelp {
  title: string;
  purpose: string;
  fix: string;
  /** Shell commands that grant the permission. Empty when the OS has a settings page for it. */
  commands: string[];
}

/** Shown in the terminal and on the control page. */
export const PERMISSION_HELP: Record<Permission, PermissionHelp> = {
  screenRecording: {
    title: 'Screen Recording',
    purpose: 'Needed to show this screen',
    fix: 'In System Settings > Privacy & Security > Screen Recording, turn on the terminal app that runs Nibwire. If the device then shows only the wallpaper, quit and reopen that app.',
    commands: [],
  },
  accessibility: {
    title: 'Accessibility',
    purpose: 'Needed to send pen input',
    fix: 'In System Settings > Privacy & Security > Accessibility (Device Control and Data Access on macOS 27), turn on the terminal app that runs Nibwire.',
    commands: [],
  },
  uinput: {
    title: 'Pen device access',
    purpose: 'Needed to send pen input',
    fix: 'Nibwire cannot write to /dev/uinput. Run these commands once:',
    commands: [
      `echo 'KERNEL=="uinput", TAG+="uaccess", OPTIONS+="static_node=uinput"' | sudo tee /etc/udev/rules.d/60-nibwire.rules`,
      'sudo modprobe uinput',
      'sudo udevadm control --reload && sudo udevadm trigger',
    ],
  },
};
