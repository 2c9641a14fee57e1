export const VERSE_BODY = `We left the ladder standing in the tree
And went indoors, and called the season done.
The wasps came down to work where we had been,
Unhurried, in the remnant of the sun,
    And nothing fell.

All night the orchard held its weight of fruit
As people hold a thing they mean to say.
The frost went feeling underneath the root;
The ladder leaned, and did not go away,
    And nothing fell.

My mother, at the window with her tea,
Would count the branches, lose the count, begin.
She never spoke of ladders, or of me,
Or asked me when I meant to bring it in,
    And nothing fell.

It stands there still. The orchard has grown through
The rungs, and bears its apples out of reach.
I think it was the only word we knew,
That ladder, and we kept it, each from each,
    And nothing fell.`;
