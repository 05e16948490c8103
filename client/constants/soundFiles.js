import sunrise from '../assets/sounds/sunrise.wav';
import bedside from '../assets/sounds/bedside.wav';
import bellTower from '../assets/sounds/bell_tower.wav';
import birdsong from '../assets/sounds/birdsong.wav';
import bugle from '../assets/sounds/bugle.wav';
import buzzer from '../assets/sounds/buzzer.wav';
import cascade from '../assets/sounds/cascade.wav';
import crickets from '../assets/sounds/crickets.wav';
import cuckoo from '../assets/sounds/cuckoo.wav';
import digital from '../assets/sounds/digital.wav';
import doorbell from '../assets/sounds/doorbell.wav';
import droplets from '../assets/sounds/droplets.wav';
import drums from '../assets/sounds/drums.wav';
import gong from '../assets/sounds/gong.wav';
import harp from '../assets/sounds/harp.wav';
import kalimba from '../assets/sounds/kalimba.wav';
import klaxon from '../assets/sounds/klaxon.wav';
import marimba from '../assets/sounds/marimba.wav';
import morse from '../assets/sounds/morse.wav';
import musicBox from '../assets/sounds/music_box.wav';
import organ from '../assets/sounds/organ.wav';
import pixel from '../assets/sounds/pixel.wav';
import siren from '../assets/sounds/siren.wav';
import sonar from '../assets/sounds/sonar.wav';
import telephone from '../assets/sounds/telephone.wav';

/** The bundled file of each sound id. */
export default {
  sunrise,
  bedside,
  bell_tower: bellTower,
  birdsong,
  bugle,
  buzzer,
  cascade,
  crickets,
  cuckoo,
  digital,
  doorbell,
  droplets,
  drums,
  gong,
  harp,
  kalimba,
  klaxon,
  marimba,
  morse,
  music_box: musicBox,
  organ,
  pixel,
  siren,
  sonar,
  telephone,
};
