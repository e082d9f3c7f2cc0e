/* The app fills a phone- or tablet-sized window. A wider one shows it at phone size, beside the simulator controls. */

@font-face { font-family: CommitMono-400Regular; src: url("../assets/fonts/CommitMono-400Regular.otf"); }
@font-face { font-family: CommitMono-600Regular; src: url("../assets/fonts/CommitMono-600Regular.otf"); }
@font-face { font-family: DepartureMono-Regular; src: url("../assets/fonts/DepartureMono-Regular.otf"); }

html, body { height: 100%; margin: 0; overflow: hidden; }
#phone { display: flex; width: 100%; height: 100%; overflow: clip; }
#simulator { display: none; }

/* react-native-web ignores selectionColor. */
::selection { background: #8885; }

/* A phone's scroll indicators take no space. */
#phone * { scrollbar-width: none; }

@media (min-width: 900px) {
  body { display: flex; align-items: center; justify-content: center; gap: 40px; background: #3a3733; }
  #phone { width: 393px; height: min(852px, 100% - 32px); box-shadow: 0 20px 60px #0006; }
  #simulator { display: grid; gap: 16px; width: 300px; color: #eee9df; font: 12px/18px CommitMono-400Regular; }
  #simulator p { margin: 0; color: #c4bcb0; }
  #simulator label { display: grid; gap: 6px; text-transform: uppercase; }
  #simulator select { width: 100%; padding: 8px; border: 1px solid #6a645c; background: #24211c; color: inherit; font: inherit; }
}
