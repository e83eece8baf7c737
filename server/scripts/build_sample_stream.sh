#!/bin/sh
# Redraws dev/upstream/segments: a title card with a radar sweep that loops in 8 seconds.
# Needs ffmpeg, and `npm ci` for the fonts.
set -eu
cd "$(dirname "$0")/.."

fonts=../node_modules/@expo-google-fonts
radius='hypot(X-110,Y-110)'
disc="color=s=220x220:r=15,trim=end_frame=1,format=rgba,geq=r=96:g=165:b=250"
rings="110*clip(1.4-abs(mod($radius+17.5,35)-17.5),0,1)*lt($radius,108)+255*clip(5-$radius,0,1)"
sweep="190*pow((atan2(Y-110,X-110)+PI)/(2*PI),7)*clip(105-$radius,0,1)"
centered='x=(w-text_w)/2'

ffmpeg -y -loglevel error -filter_complex "
  $disc:a='min(255,$rings)'[rings];
  $disc:a='$sweep',loop=-1:1,rotate=2*PI*t/8:c=none[sweep];
  color=c=0x101830:s=960x540:r=15:d=8[background];
  [background][rings]overlay=370:70[card];
  [card][sweep]overlay=370:70:shortest=1,
  drawtext=fontfile=$fonts/inter/700Bold/Inter_700Bold.ttf:text='Sample stream':fontsize=52:fontcolor=0xF5F7FA:$centered:y=334,
  drawtext=fontfile=$fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf:text='WATCHFLOOR · NOT A REAL BROADCAST':fontsize=24:fontcolor=0xA9B5C6:$centered:y=414" \
  -c:v libx264 -profile:v main -level 3.1 -pix_fmt yuv420p -crf 27 -bf 0 -g 30 -sc_threshold 0 \
  -f segment -segment_time 2 -segment_format mpegts 'dev/upstream/segments/%d.mpegts'
