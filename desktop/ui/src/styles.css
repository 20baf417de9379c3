@tailwind base;
@tailwind utilities;

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-feature-settings: 'calt' off;
  src: url('@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf');
}

@layer base {
  :focus-visible {
    outline: 2px solid theme('colors.accent');
    outline-offset: 2px;
  }

  bdi {
    overflow-wrap: anywhere;
  }

  summary::-webkit-details-marker {
    display: none;
  }
}
