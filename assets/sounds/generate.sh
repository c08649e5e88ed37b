#!/usr/bin/env sh
# Synthesizes the bundled sounds with ffmpeg.
set -eu
cd "$(dirname "$0")"

# Prints the expression of a bell tone. Arguments: frequency in Hz, start time in seconds.
print_tone() {
  elapsed="max(t-$2,0)"
  echo "(1-exp(-200*$elapsed))*exp(-5*$elapsed)*(sin(2*PI*$1*t)+0.3*exp(-6*$elapsed)*sin(4*PI*$1*t))"
}

# Arguments: expression, duration in seconds, output file.
encode_sound() {
  ffmpeg -loglevel error -y -f lavfi -i "aevalsrc='$1':s=44100:d=$2" \
    -c:a aac -b:a 64k -bitexact -movflags +faststart "$3"
}

# A rising fourth after 0.4 s of silence, which a waking Bluetooth headset may cut off.
encode_sound "0.28*($(print_tone 783.99 0.4)+$(print_tone 1046.5 0.58))*min(1,5*(1.5-t))" 1.5 chime.m4a
encode_sound 0 0.9 silence.m4a
