import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BuildComment, PlainCommentCode } from '../../../core/builders';

const PLAIN_COMMENTS: Readonly<Record<PlainCommentCode, MessageDescriptor>> = {
  clearSite: msg`Clear the space`,
  walls: msg`Floor, walls and ceiling`,
  windows: msg`Windows`,
  trim: msg`Posts and beams`,
  upperFloors: msg`Copy the ground floor upwards`,
  stairs: msg`The way up`,
  roof: msg`Roof`,
  entrance: msg`Entrance`,
  lights: msg`Lights`,
  charges: msg`Hide the TNT`,
  fuse: msg`Count down`,
  detonate: msg`Set off the TNT`,
  defuse: msg`Stop the fuse and remove the TNT`,
  chest: msg`Chest`,
  chestItems: msg`Items`,
  image: msg`Image to Build`,
  marker: msg`An invisible armor stand remembers where you ran this`,
  loadChunks: msg`Keep the area loaded, then start`,
  stages: msg`Build one part each tick`,
  cleanUp: msg`Clean up`,
};

export function describeComment(comment: BuildComment): MessageDescriptor {
  switch (comment.code) {
    case 'house': {
      const { maxGroundLevel } = comment;
      return msg`Builds a house to the west of you. Stand at Y ${maxGroundLevel} or lower.`;
    }
    case 'demolition': {
      const command = `/function ${comment.defuseFunction}`;
      return msg`Hides TNT and lights the fuse. To stop it, type ${command}`;
    }
    default:
      return PLAIN_COMMENTS[comment.code];
  }
}
