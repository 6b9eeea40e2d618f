// Writes the *.generated.* files that the app imports. Each derives from an installed package.
import './face-model/main';
import './icon-font/main';
import './licences';
