@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 400;
  src: url('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 600;
  src: url('@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}
